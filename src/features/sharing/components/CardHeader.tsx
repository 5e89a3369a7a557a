import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../shared/components/Logo';
import type { CardContent } from '../utils/cardContent';
import { BLOCK_HEIGHTS_PX } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';
import type { TitleLayout } from '../utils/titleLayout';
import { CardText } from './CardText';

interface CardHeaderProps extends Pick<
  CardContent,
  'date' | 'title' | 'subtitle'
> {
  titleLayout: TitleLayout;
}

export function CardHeader({
  date,
  title,
  subtitle,
  titleLayout,
}: CardHeaderProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.brand}>
        <CardText sizePx={38} color="textSecondary" style={styles.date}>
          {date}
        </CardText>
        <Logo size={convertToPoints(60)} />
        <CardText sizePx={48} font="bold">
          {t('appName')}
        </CardText>
      </View>
      <CardText
        sizePx={titleLayout.sizePx}
        font="bold"
        numberOfLines={titleLayout.lineCount}
      >
        {title}
      </CardText>
      {subtitle !== null && (
        <CardText sizePx={50} font="semiBold" color="accent">
          {subtitle}
        </CardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.brand),
    flexDirection: 'row',
    alignItems: 'center',
    gap: convertToPoints(14),
  },
  date: { flex: 1 },
});
