import {
  defineScreen,
  defineState,
  fillField,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

function submitSignIn(password: string): Step {
  return async (tour) => {
    await fillField('account:email', tour.district.employee.email)(tour);
    await fillField('account:password', password)(tour);
    await pressControl('account:signIn')(tour);
  };
}

/** Leaves the first pull unanswered, so that the app does not open. */
const startFirstSync: Step = async (tour) => {
  const { page, district } = tour;
  await page.route('**/sync/pull/day*', () => {});
  await submitSignIn(district.employee.password)(tour);
};

export const signedOutScenes: Scene[] = [
  defineState(
    'SignIn',
    [waitForText('account:signInIntro')],
    [
      defineState('SignIn-errors', [pressControl('account:signIn')]),
      defineState('SignIn-refused', [
        submitSignIn('incorrect-password'),
        waitForText('account:errors.invalidCredentials'),
      ]),
      defineScreen('ForgotPassword', [pressControl('account:forgotPassword')]),
      defineScreen('RedeemInvitation', [pressControl('account:redeemInvitation')]),
      defineState('FirstSync', [startFirstSync, waitForText('account:firstSync.intro')]),
    ],
  ),
];
