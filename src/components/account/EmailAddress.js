import { Text } from '../Text';

const ZERO_WIDTH_SPACE = '\u200B';

/** Makes a long address wrap before its @, not inside its domain. */
export function addBreakOpportunity(email) {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

/** An address for the member to proofread. */
export function EmailAddress({ email }) {
  return (
    <Text variant="heading" isLtr>
      {addBreakOpportunity(email)}
    </Text>
  );
}
