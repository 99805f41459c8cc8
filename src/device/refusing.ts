import { type ErrorCode, problem, Refusal } from '@/core/errors';

/** Turns whatever a library throws into a reason that the user can be told. */
export async function refusing<T>(code: ErrorCode, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal(problem(code), { cause });
  }
}
