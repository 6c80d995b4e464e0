export function createMemberRepository(database) {
  return {
    async listMembers() {
      const rows = await database.getAllAsync('SELECT * FROM members ORDER BY rowid');
      return rows.map((row) => ({ ...row, pregnant: row.pregnant === 1 }));
    },

    // An upsert keeps the rowid, and with it the member's position in the group.
    saveMember({ id, nickname, ageYears, heightCm, weightKg, pregnant, mobility }) {
      return database.runAsync(
        `INSERT INTO members (id, nickname, ageYears, heightCm, weightKg, pregnant, mobility)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
         ON CONFLICT (id) DO UPDATE SET
           nickname = ?2, ageYears = ?3, heightCm = ?4, weightKg = ?5, pregnant = ?6, mobility = ?7`,
        [id, nickname, ageYears, heightCm, weightKg, Number(pregnant), mobility],
      );
    },

    deleteMember(memberId) {
      return database.runAsync('DELETE FROM members WHERE id = ?', [memberId]);
    },
  };
}
