import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../components/common/SearchField';
import { StackScreen } from '../components/common/StackScreen';
import { SearchResults } from '../components/search/SearchResults';
import { SPACING } from '../styles/theme';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <StackScreen title={t('search.title')} isScrollable={false}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('search.field')} value={text} onChangeText={setText} />
      </View>
      <SearchResults text={text.trim()} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
