import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { ChipRow, IconButton, Screen } from '../../src/components/common';
import { i18n } from '../../src/locales';
import { renderRoot } from '../../src/services/browser/renderRoot';
import { ArtworkPage } from './ArtworkPage';
import { ContentPage } from './ContentPage';
import { FeedbackPage } from './FeedbackPage';
import { FormsPage } from './FormsPage';
import { GalleryProviders } from './GalleryProviders';
import { SheetsPage } from './SheetsPage';

const PAGES = {
  Content: ContentPage,
  Forms: FormsPage,
  Feedback: FeedbackPage,
  Sheets: SheetsPage,
  Artwork: ArtworkPage,
};

type PageName = keyof typeof PAGES;

const PAGE_OPTIONS = (Object.keys(PAGES) as PageName[]).map((name) => ({
  value: name,
  label: name,
}));

function toggleLanguage() {
  void i18n.changeLanguage(i18n.language === 'en' ? 'fil' : 'en');
}

function Gallery() {
  const [pageName, setPageName] = useState<PageName>('Content');
  const [isDark, setIsDark] = useState(true);
  const [isLargeText, setIsLargeText] = useState(false);
  const Page = PAGES[pageName];

  return (
    <GalleryProviders
      colorScheme={isDark ? 'dark' : 'light'}
      textScale={isLargeText ? 2 : 1}
    >
      <Screen
        title="Gallery"
        headerRight={
          <>
            <IconButton
              icon={SunMoon}
              label="Switch theme"
              onPress={() => setIsDark(!isDark)}
            />
            <IconButton
              icon={Type}
              label="Switch text size"
              onPress={() => setIsLargeText(!isLargeText)}
            />
            <IconButton
              icon={Languages}
              label="Switch language"
              onPress={toggleLanguage}
            />
          </>
        }
        subheader={
          <ChipRow
            label="Page"
            layout="scroll"
            options={PAGE_OPTIONS}
            value={pageName}
            onChange={setPageName}
          />
        }
      >
        <Page />
      </Screen>
    </GalleryProviders>
  );
}

renderRoot(<Gallery />);
