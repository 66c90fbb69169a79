import {
  defineScreen,
  defineState,
  fillField,
  press,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

/** Leaves the first pull unanswered, so that its progress stays on the screen. */
const startFirstSync: Step = async (tour) => {
  const { page, district } = tour;
  await page.route('**/sync/pull*', () => {});
  await fillField('account:email', district.employee.email)(tour);
  await fillField('account:password', district.employee.password)(tour);
  await press('account:signIn')(tour);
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
