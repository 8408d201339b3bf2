import { Text } from '../../components/Text';
import { getCountryFlag } from '../../utils/countries';

export function CountryFlag({ code }) {
  return (
    <Text aria-hidden variant="subtitle" isLtr>
      {getCountryFlag(code)}
    </Text>
  );
}
