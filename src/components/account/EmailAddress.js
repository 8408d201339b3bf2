import { Text } from '../Text';

const ZERO_WIDTH_SPACE = '\u200B';

/** An address for the member to proofread. A long one wraps before its @, not inside its domain. */
export function EmailAddress({ email }) {
  return (
    <Text variant="heading" isLtr>
      {email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
    </Text>
  );
}
