import { sharedEnds } from '@/domain/merge/keep-both';

const CONTEXT = 60;

/** Cuts most of what two long texts begin and end with, so that their difference is in view. */
export function excerpter(a: string, b: string): (text: string) => string {
  const { start, end } = sharedEnds([...a], [...b]);
  const [head, tail] = [Math.max(0, start - CONTEXT), Math.max(0, end - CONTEXT)];
  return (text) => {
    const characters = [...text];
    return (head ? '…' : '') + characters.slice(head, characters.length - tail).join('') + (tail ? '…' : '');
  };
}
