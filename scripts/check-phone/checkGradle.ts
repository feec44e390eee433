import { runCommand } from './commands';
import { listFiles } from './projectFiles';

/** Stops before name resolution, which would need Gradle's classes. */
const PARSE_SCRIPT = `
  for (filePath in args) {
    def unit = new org.codehaus.groovy.control.CompilationUnit()
    unit.addSource(new File(filePath))
    unit.compile(org.codehaus.groovy.control.Phases.CONVERSION)
  }
`;

export function checkGradle(): void {
  runCommand('groovy', ['-e', PARSE_SCRIPT, ...listFiles('*.gradle')]);
}
