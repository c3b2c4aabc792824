import { Language } from '@jaras/api-client';
import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { LANGUAGE_NAMES } from '@/locales';
import { getLanguage, t } from '@/services/i18n';
import { switchLanguage } from '@/services/language';

export function LanguageRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NavigationRow
        icon="globe"
        tone="blue"
        title={t('account.language.title')}
        subtitle={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('account.language.title')}
          subtitle={t('account.language.hint')}
          onClose={() => setIsSheetOpen(false)}
        >
          {Object.values(Language).map((language) => (
            <OptionRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === getLanguage()}
              onPress={() => {
                setIsSheetOpen(false);
                void switchLanguage(language);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
