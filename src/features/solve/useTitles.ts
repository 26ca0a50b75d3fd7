import { usePlayer } from '../../state/useApp';
import type { BoardHeaderProps } from './frame/BoardHeader';
import type { Heading } from './way';

const LONGEST_BRIEF_NAME = 12;

/** The player's name always shows: on a shared tablet nobody should spend another's rated attempts. */
export function useTitles({
  context,
  title,
  strip,
}: Heading): Pick<BoardHeaderProps, 'overline' | 'title' | 'briefTitle' | 'strip'> {
  const name = usePlayer((player) => player.profile.name);
  const letters = [...name];
  const briefName =
    letters.length > LONGEST_BRIEF_NAME
      ? `${letters
          .slice(0, LONGEST_BRIEF_NAME - 2)
          .join('')
          .trim()}…`
      : name;
  return { overline: `${name} · ${context}`, title, briefTitle: `${briefName} · ${title}`, strip };
}
