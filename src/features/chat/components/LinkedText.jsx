import { Linking } from 'react-native';
import { Text } from '@shared/components';
import { copyText } from '@shared/feedback';
import { splitLinks } from '../utils/splitLinks.js';

// A phone with no mail app cannot open an e-mail address.
const open = ({ url, text }) => Linking.openURL(url).catch(() => copyText(text));

export function LinkedText({ text, linkTone, style }) {
  return (
    <Text style={style}>
      {splitLinks(text).map((part, index) =>
        part.url ? (
          <Text key={index} role="link" tone={linkTone} className="underline" onPress={() => open(part)}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
