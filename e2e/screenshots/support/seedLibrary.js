import { seedEmptyLibrary } from '../../../dev/sample/library/seedLibrary';
import { getServerPort } from '../../../dev/server/serverPort';

/** Playwright's global setup, which runs once the servers are up. */
export default function seedLibrary({ projects: [project] }) {
  const previewPort = new URL(project.use.baseURL).port;
  return seedEmptyLibrary(`http://127.0.0.1:${getServerPort(previewPort)}`);
}
