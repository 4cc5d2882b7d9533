import type * as LogFile from './log-file';

export const readLogFile: typeof LogFile.readLogFile = () => localStorage.getItem('log') ?? '';

export const writeLogFile: typeof LogFile.writeLogFile = (text) => localStorage.setItem('log', text);
