// The program that both engines run. `compare.ts` puts the globals before it.
import './engine';
import { answers } from './ask';
import type { Input } from './input';
import { runScenario } from './scenario';

declare const INPUT: Input;
declare const print: (text: string) => void;

runScenario(INPUT).then(
  (results) => print(JSON.stringify({ results, answers })),
  (error: Error) => print(JSON.stringify({ error: error.stack })),
);
