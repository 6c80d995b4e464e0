import { useRef } from 'react';

/** In a wide window: the app in a phone-sized frame, beside the developer's controls. */
export function PhoneFrame({ controlTitles }) {
  const frameRef = useRef(null);
  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="Kākou" src={window.location.href} style={styles.frame} />
      <div style={styles.controls}>
        <strong>Developer controls</strong>
        {controlTitles.map((title) => (
          <button
            key={title}
            onClick={() => frameRef.current.contentWindow.kakouDev.controls[title]()}
            style={styles.button}
          >
            {title}
          </button>
        ))}
        <small>Pull-to-refresh needs a phone: reload the page after changing the server.</small>
      </div>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    background: '#DCE3EA',
    color: '#172C43',
    font: '14px system-ui, sans-serif',
  },
  frame: { width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 40 },
  controls: { width: 250, display: 'grid', gap: 6 },
  button: {
    padding: '8px 12px',
    border: 0,
    borderRadius: 10,
    background: 'white',
    textAlign: 'left',
    cursor: 'pointer',
  },
};
