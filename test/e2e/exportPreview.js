import path from 'node:path';
import { ROOT_DIRECTORY, runExpo } from '../release/expoCli.js';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds the static browser preview that the browser tests open. */
export default async function exportPreview() {
  await runExpo(['export', '--platform', 'web'], { projectDirectory: DEV_DIRECTORY });
}
