import { createInterface } from 'node:readline';
import { AppError } from '../../src/domain/errors/appError';

/** Reads a password from standard input. As an argument it would show in `ps` and the history. */
export async function readPassword(): Promise<string> {
  const { stdin, stderr } = process;
  // Without `output`, readline does not echo what is typed.
  const reader = createInterface({ input: stdin, terminal: stdin.isTTY === true, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(prompt: string): Promise<string> {
    if (stdin.isTTY) stderr.write(prompt);
    const line = await lines.next();
    if (stdin.isTTY) stderr.write('\n');
    if (line.done) throw new AppError('passwordMissing', 'No password was given on standard input');
    return line.value;
  }

  try {
    const password = await readLine('Password: ');
    if (stdin.isTTY && password !== (await readLine('Password again: '))) {
      throw new AppError('passwordMismatch', 'The two passwords differ');
    }
    return password;
  } finally {
    reader.close();
  }
}
