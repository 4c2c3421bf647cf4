import { buildPrograms, checkPrerequisites } from '../support/programs';

export default function setUpRun(): void {
  checkPrerequisites();
  buildPrograms();
}
