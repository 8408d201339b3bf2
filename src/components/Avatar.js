import { LetterTile } from './LetterTile';
import { radius } from './theme/tokens';

export function Avatar({ username, size = 32 }) {
  return <LetterTile text={username} seed={username} size={size} borderRadius={radius.pill} />;
}
