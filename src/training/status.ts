export type Status = 'unseen' | 'solved' | 'failed' | 'failedThenSolved';

export const isUnseen = (status: Status): boolean => status === 'unseen';
export const isUnsolved = (status: Status): boolean => status === 'unseen' || status === 'failed';
