import {generateLogin} from '../preview/createLogin';

export async function tourOnboarding({openDevice}) {
  const app = await openDevice();
  const login = generateLogin();
  await app.waitForButton('Sign in');
  await app.showScene('sign-in');
  await app.signIn(login);
  await app.waitForText('The email or password is wrong.');
  await app.showScene('sign-in-refused');

  await app.pressButton('Forgot password?');
  await app.pressButton('Send reset link');
  await app.waitForText('Check your email');
  await app.showScene('reset-sent');
  await app.pressButton('Back to sign in');

  await app.pressButton('Create an account');
  await app.fillField('Password', login.password);
  await app.showScene('create-account');
  await app.pressButton('Create account');
  await app.fillField('Callsign', 'ABC');
  await app.pressButton('Continue');
  await app.showScene('callsign-invalid');
}
