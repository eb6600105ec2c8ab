import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import LanguagePicker from '../../components/LanguagePicker';
import Mark from '../../components/Mark';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';
import AddressStep from './AddressStep';
import CodeStep from './CodeStep';

export default function SignInScreen() {
  const { t, language } = useWords();
  const { backend } = useServices();
  const insets = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState(null);

  async function sendCode(address) {
    await backend.requestCode(address, language);
    setSentTo(address);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.emblem, { paddingTop: insets.top + SPACE.xxl }]}>
          <Mark size={sentTo ? 56 : 104} color={COLOR.lime} />
          <AppText variant="display" color={COLOR.lime} centered>
            {t('common.appName')}
          </AppText>
          {!sentTo && <AppText color={COLOR.lime}>{t('common.tagline')}</AppText>}
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + SPACE.xxl }]}>
          <LanguagePicker />
          {sentTo ? (
            <CodeStep
              address={sentTo}
              onResend={sendCode}
              onChangeAddress={() => setSentTo(null)}
            />
          ) : (
            <AddressStep typed={typed} onType={setTyped} onSend={sendCode} />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.page },
  content: { flexGrow: 1 },
  emblem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xxl,
    backgroundColor: COLOR.forest,
    borderBottomStartRadius: RADIUS.header,
    borderBottomEndRadius: RADIUS.header,
  },
  form: { padding: SPACE.xxl, gap: SPACE.lg },
});
