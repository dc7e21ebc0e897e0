import { Linking } from 'react-native';
import { Text } from '@shared/components';
import { copyText } from '@shared/feedback';
import { splitLinks } from '../utils/splitLinks.js';

// A phone with no mail app cannot open an e-mail address.
const open = ({ url, text }) => Linking.openURL(url).catch(() => copyText(text));

/** A link takes its touches from whatever is around it, so it needs that `onLongPress` too. */
export function LinkedText({ text, linkTone, onLongPress, ...props }) {
  return (
    <Text {...props}>
      {splitLinks(text).map((part, index) =>
        part.url ? (
          <Text
            key={index}
            role="link"
            tone={linkTone}
            className="underline"
            onPress={() => open(part)}
            onLongPress={onLongPress}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
