import { useTranslation } from 'react-i18next';
import { Row, Tappable, Text } from '../../components';
import { openScreen } from '../../navigation/open';
import { size, space } from '../../theme';

const SLUGS = ['terms', 'privacy', 'contact'];

export function PageLinks() {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center" gap={space.page} style={{ rowGap: 0 }}>
      {SLUGS.map((slug) => (
        <Tappable
          key={slug}
          role="link"
          onPress={() => openScreen('Page', { slug })}
          style={{ minHeight: size.target, justifyContent: 'center' }}
        >
          <Text variant="caption" bold color="link">
            {t(`support.pages.titles.${slug}`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
