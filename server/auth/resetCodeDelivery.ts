import type { CodeRequest } from '../../src/domain/account/accountSchemas';
import { requireMailer } from '../mail/mailer';
import { startJobWorker } from '../scheduling/jobWorker';
import { issueAccountCode } from './accountCodes';
import { RESET_TEMPLATES } from './accountMail';
import { findAccount } from './accounts';
import type { AuthContext } from './authContext';
import { toCredentialEmail } from './credentialEmail';
import { countAttempt } from './rateLimit';

const QUEUE_NAME = 'reset-code';
const RETRY_OPTIONS = { retryLimit: 4, retryDelay: 15, retryBackoff: true };
// One at a time for an account, so that its codes arrive in the order of their issue.
const CONCURRENCY = { perKey: 1, total: 4 };

/** A job looks the account up, so neither the response nor its timing reveals that it exists. */
export async function queueResetCode(
  context: AuthContext,
  request: CodeRequest,
  ipAddress: string,
): Promise<void> {
  requireMailer(context.mailer);
  const email = toCredentialEmail(request.email);
  await countAttempt(context, { action: 'codeRequest', account: email, ipAddress });
  await context.jobs.send(QUEUE_NAME, { ...request, email }, RETRY_OPTIONS);
}

export async function startResetCodeDelivery(context: AuthContext): Promise<void> {
  await context.jobs.createQueue(QUEUE_NAME);
  startJobWorker<CodeRequest>(context, {
    queueName: QUEUE_NAME,
    limits: CONCURRENCY,
    getKey: ({ email }) => email,
    runJob: ({ data }) =>
      sendResetCode(context, data).catch((error: unknown) => {
        context.log.warn({ err: error }, 'Sending a password reset code failed');
        throw error;
      }),
  });
}

async function sendResetCode(context: AuthContext, request: CodeRequest): Promise<void> {
  const account = await findAccount(context.db, 'email', request.email);
  if (!account?.isActive) return;
  const { user } = account;
  const code = await issueAccountCode(context, user.id, 'reset');
  const content = RESET_TEMPLATES[request.language]({ ...user, code });
  await context.mailer.sendMail({ to: user.email, ...content });
}
