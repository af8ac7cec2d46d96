import {StyleSheet} from 'react-native';

import {useSession} from '@/entities/session/model/sessionStore';
import {formatInternationalPhone} from '@/shared/lib/usePhone';
import {Circle} from '@/shared/ui/Circle';
import {Column} from '@/shared/ui/Column';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';
import {VehicleChip} from '@/shared/ui/VehicleChip';

// Keeps two Arabic initials from joining into a word.
const ZERO_WIDTH_NON_JOINER = '\u200C';

function getInitials(fullName: string): string {
  return fullName
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join(ZERO_WIDTH_NON_JOINER)
    .toUpperCase();
}

export function ProfileSummary() {
  const {fullName, phone, vehicle} = useSession().profile.courier;

  return (
    <Row accessible>
      <Circle aria-hidden size={56} color="accent">
        <Text variant="heading" color="onAccent">
          {getInitials(fullName)}
        </Text>
      </Circle>
      <Row gap="sm" isWrapping style={styles.details}>
        <Column style={styles.identity}>
          <Text variant="heading" color="onHeader">
            {fullName}
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {formatInternationalPhone(phone)}
          </Text>
        </Column>
        <VehicleChip vehicle={vehicle} tone="header" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {flex: 1},
  identity: {flexGrow: 1, flexShrink: 1},
});
