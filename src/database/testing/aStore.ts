import { randomUUID } from 'node:crypto';
import { openStore } from '../store';
import { databasePath } from './expoSqlite';

export const aDataName = () => randomUUID();

export const fileOf = (dataName: string) => databasePath(`${dataName}.db`);

/** An empty store on a file of its own. Give a name twice for two connections to one file. */
export const aStore = (dataName: string = aDataName()) => openStore(dataName);
