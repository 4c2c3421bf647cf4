import { runCommand } from './commands';

const MAVEN_COMMAND = ['mvn', '-B', '-q', '-f', 'scripts/kotlin', '-Pkotlinc'];

/** Returns the command that runs `mainClass` with Kotlin, OkHttp and `classDirectory`. */
export function buildJavaCommand(
  classDirectory: string,
  mainClass: string,
  programArguments: string[],
) {
  return [
    ...MAVEN_COMMAND,
    `-DclassDirectory=${classDirectory}`,
    `-DmainClass=${mainClass}`,
    `-Darguments=${programArguments.join(' ')}`,
    'exec:exec',
  ];
}

export function compileKotlin(classDirectory: string, files: string[]) {
  runCommand(
    buildJavaCommand(
      classDirectory,
      'org.jetbrains.kotlin.cli.jvm.K2JVMCompiler',
      [
        `-no-stdlib -no-reflect -classpath %classpath -d ${classDirectory}`,
        ...files,
      ],
    ),
  );
}
