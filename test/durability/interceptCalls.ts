import Sqlite from 'better-sqlite3';
import type { FileStore } from '../../src/core/services/fileStore';

const STATEMENT_METHODS = ['run', 'all', 'get'];
const FILE_METHODS = [
  'getSizeBytes',
  'readBase64',
  'writeBase64',
  'appendBase64',
  'copyFile',
  'moveFile',
  'deletePath',
  'listFiles',
];

/**
 * Calls `onCall` with a running index before each file call and each SQL statement, those inside a
 * transaction included. Returns the function that ends the interception.
 */
export function interceptCalls(fileStore: FileStore, onCall: (callIndex: number) => void) {
  const statementPrototype = Object.getPrototypeOf(new Sqlite(':memory:').prepare('select 1'));
  let callCount = 0;

  const originalStatementMethods = STATEMENT_METHODS.map((name) => {
    const original = statementPrototype[name];
    statementPrototype[name] = function runStatement(...parameters) {
      if (this.source !== 'ROLLBACK') onCall(callCount++);
      return original.apply(this, parameters);
    };
    return [name, original];
  });
  for (const name of FILE_METHODS) {
    const original = fileStore[name].bind(fileStore);
    fileStore[name] = async (...parameters) => {
      onCall(callCount++);
      return original(...parameters);
    };
  }

  return () => {
    Object.assign(statementPrototype, Object.fromEntries(originalStatementMethods));
    for (const name of FILE_METHODS) delete fileStore[name];
    return callCount;
  };
}
