import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../components/common/SearchField';
import { StackScreen } from '../components/common/StackScreen';
import { SearchResults } from '../components/search/SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <StackScreen
      title={t('search.title')}
      headerContent={
        <SearchField autoFocus label={t('search.field')} value={text} onChangeText={setText} />
      }
      isScrollable={false}
    >
      <SearchResults text={text.trim()} />
    </StackScreen>
  );
}
