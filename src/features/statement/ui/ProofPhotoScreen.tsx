import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ScreenProps} from '@/shared/navigation/routes';
import {DarkTheme} from '@/shared/theme/DarkTheme';
import {spacing} from '@/shared/theme/tokens';
import {Screen, ScreenHeader} from '@/shared/ui/Screen';
import {TitleBar} from '@/shared/ui/TitleBar';

import {ProofImage} from './ProofImage';

export function ProofPhotoScreen({route}: ScreenProps<'ProofPhoto'>) {
  const {t} = useTranslation();

  return (
    <DarkTheme>
      <Screen>
        <ScreenHeader isTransparent>
          <TitleBar title={t('proof.title')} exit="close" />
        </ScreenHeader>
        <ProofImage orderId={route.params.orderId} size="full" contentFit="contain" style={styles.photo} />
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, marginVertical: spacing.xxl, backgroundColor: 'transparent'},
});
