import type { Login } from './open-phone';
import type { TestPhone } from './phone';

/** Through the Sign-in screen, as a person would. */
export async function signIn(phone: TestPhone, { email, password }: Login): Promise<void> {
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(password);
  await phone.tap('Sign in');
}
