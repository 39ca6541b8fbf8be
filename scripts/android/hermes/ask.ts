// On a phone Intl and SQLite are native code, which this VM has not. Node notes their answers, and Hermes is given them.

/** Set on Hermes only. */
declare const NODE_ANSWERS: Record<string, string[]> | undefined;

/** By question, in the order given, as JSON. */
export const answers = NODE_ANSWERS ?? {};

export function ask<Answer>(question: unknown[], findOut: () => Answer): Answer {
  const key = JSON.stringify(question);
  if (!NODE_ANSWERS) (answers[key] ??= []).push(JSON.stringify(findOut()));
  const answer = NODE_ANSWERS ? answers[key]?.shift() : answers[key]!.at(-1);
  if (answer === undefined) throw new Error(`Node did not ask this: ${key.slice(0, 2000)}`);
  return JSON.parse(answer);
}
