import { categorySchema, type Garment } from '@hemline/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Drawing, Figure, Icon, Picture, Row, Tappable } from '@/components';
import { usePicture } from '@/queries/pictures';
import { margin, radius, shadow, space, themedStyles } from '@/theme';

interface Props {
  photo: { uri: string | undefined } | null;
  pieces: Garment[];
  onPhoto: () => void;
}

/** The owner on one side, and what they are about to wear on the other. */
export function Pairing({ photo, pieces, onPhoto }: Props) {
  const { t } = useTranslation(['tryOn', 'photo']);
  const styles = useStyles();
  const headToFoot = categorySchema.options.flatMap(category =>
    pieces.filter(piece => piece.category === category),
  );
  const columns = pieces.length > 3 ? 2 : 1;
  const cell = {
    width: `${100 / columns}%`,
    height: `${100 / Math.ceil(pieces.length / columns)}%`,
  } as const;

  return (
    <Row gap="xs" justify="center" style={styles.pair}>
      <Tappable
        label={t('photo:title')}
        testID="try-on-photo"
        style={styles.half}
        onPress={onPhoto}
      >
        {photo ? (
          <Picture uri={photo.uri} contentFit="cover" />
        ) : (
          <Drawing label={t('noPhoto')} viewBox="-100 -40 200 480">
            <Figure />
          </Drawing>
        )}
      </Tappable>
      <View style={styles.half}>
        <Row fill wrap justify="center" style={styles.pieces}>
          {headToFoot.map(piece => (
            <View key={piece.id} style={cell}>
              <Piece garment={piece} />
            </View>
          ))}
        </Row>
      </View>
      <View style={styles.plus}>
        <Icon glyph={Plus} size={18} />
      </View>
    </Row>
  );
}

function Piece({ garment }: { garment: Garment }) {
  return (
    <View style={useStyles().piece}>
      <Picture uri={usePicture(garment.thumbnailUrl).data} contentFit="contain" />
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  pair: {
    flexGrow: 1,
    minHeight: 240,
    maxHeight: 420,
    marginHorizontal: margin.pictures - margin.text,
  },
  half: {
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: radius.lg,
    backgroundColor: colours.tile,
    overflow: 'hidden',
  },
  pieces: { margin: space.sm },
  piece: { flex: 1, margin: space.sm },
  plus: {
    position: 'absolute',
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.raised,
    boxShadow: shadow.raised,
  },
}));
