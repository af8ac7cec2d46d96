import type {LucideIcon} from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {usePreferencesStore} from '@/entities/preferences/model/preferencesStore';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {LinkRow} from '@/shared/ui/LinkRow';
import {RadioRow} from '@/shared/ui/RadioRow';
import {Sheet} from '@/shared/ui/Sheet';

export function PreferenceRows() {
  const {t} = useTranslation();
  const preferencesStore = usePreferencesStore();
  const preferences = useStore(preferencesStore);

  return (
    <>
      <ChoiceRow
        icon={Languages}
        title={t('settings.language')}
        options={['system', 'en', 'ar']}
        selectedOption={preferences.language}
        getOptionLabel={language => t(`settings.languages.${language}`)}
        onSelect={language => preferencesStore.changePreferences({language})}
      />
      <Divider />
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.appearance')}
        options={['system', 'light', 'dark']}
        selectedOption={preferences.appearance}
        getOptionLabel={appearance => t(`settings.appearances.${appearance}`)}
        onSelect={appearance => preferencesStore.changePreferences({appearance})}
      />
      <Divider />
      <ChoiceRow
        icon={ALargeSmall}
        title={t('settings.textSize')}
        options={['default', 'large', 'extraLarge']}
        selectedOption={preferences.textSize}
        getOptionLabel={textSize => t(`settings.textSizes.${textSize}`)}
        onSelect={textSize => preferencesStore.changePreferences({textSize})}
      />
    </>
  );
}

interface ChoiceRowProps<Option> {
  icon: LucideIcon;
  title: string;
  options: Option[];
  selectedOption: Option;
  getOptionLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

function ChoiceRow<Option extends string>({
  icon,
  title,
  options,
  selectedOption,
  getOptionLabel,
  onSelect,
}: ChoiceRowProps<Option>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option): void {
    setIsOpen(false);
    onSelect(option);
  }

  return (
    <>
      <LinkRow icon={icon} label={title} value={getOptionLabel(selectedOption)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={title} gap="md">
            {options.map(option => (
              <RadioRow
                key={option}
                label={getOptionLabel(option)}
                isSelected={option === selectedOption}
                isOutlined
                onSelect={() => selectOption(option)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
