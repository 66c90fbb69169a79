import {
  defineScreen,
  defineState,
  fillField,
  pressControl,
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
  await pressControl('account:signIn')(tour);
};

export const signedOutScenes: Scene[] = [
  defineState(
    'SignIn',
    [waitForText('account:signInIntro')],
    [
      defineState('SignIn-errors', [pressControl('account:signIn')]),
      defineScreen('ForgotPassword', [pressControl('account:forgotPassword')]),
      defineScreen('RedeemInvitation', [pressControl('account:redeemInvitation')]),
      defineState('FirstSync', [startFirstSync, waitForText('account:firstSync.intro')]),
    ],
  ),
];
