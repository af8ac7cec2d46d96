import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {joinDetails} from '@/shared/i18n/bidi';
import {useServices} from '@/shared/services/services';
import {radius} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {CardHeading} from '@/shared/ui/CardHeading';

export function PendingUploadCard({storeName, fileName}: {storeName: string; fileName: string}) {
  const {t} = useTranslation();
  const uri = useServices().photoFiles.getUri(fileName);

  return (
    <Card>
      <CardHeading
        leading={<Image aria-label={t('proof.title')} source={{uri}} style={styles.thumbnail} />}
        title={t('order.pendingUpload')}
        subtitle={joinDetails([storeName, t('order.photoSaved')])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 56, height: 56, borderRadius: radius.thumbnail},
});
