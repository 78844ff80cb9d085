import path from 'node:path';

/** npm runs a script in the project root, so a relative path is resolved against the directory it was typed in. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Runs `main`, and turns a failure into its message and exit status 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
