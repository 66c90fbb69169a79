import { submitSignIn } from '../../journeys/support';
import {
  defineScreen,
  defineState,
  press,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

/** Leaves the first pull unanswered, so that its progress stays on the screen. */
const startFirstSync: Step = async ({ page, district }) => {
  await page.route('**/sync/pull*', () => {});
  submitSignIn(page, district.employee).catch(() => {});
};

export const signedOutScenes: Scene[] = [
  defineState(
    'SignIn',
    [waitForText('account:signInIntro')],
    [
      defineState('SignIn-errors', [press('account:signIn')]),
      defineScreen('ForgotPassword', [press('account:forgotPassword')]),
      defineScreen('RedeemInvitation', [press('account:redeemInvitation')]),
      defineState('FirstSync', [startFirstSync, waitForText('account:firstSync.intro')]),
    ],
  ),
];
