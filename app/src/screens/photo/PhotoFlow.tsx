import { type ReactNode, useEffect, useState } from 'react';
import { usePhotoChecker } from '@/services/photoChecker';
import { discardCopy } from '@/services/pictures/files';
import type { PreparedPicture } from '@/services/pictures/prepare';
import { useReferencePhoto } from '@/stores/referencePhoto';
import { PhotoGuide } from './PhotoGuide';
import { PhotoReview } from './PhotoReview';
import { SavedPhoto } from './SavedPhoto';

interface Props {
  header: ReactNode;
  onSaved: () => void;
  /** Offered beside a photo that is already saved. */
  onContinue?: () => void;
}

/** From the guide, through the camera or gallery and the checks, to a saved reference photo. */
export function PhotoFlow({ header, onSaved, onContinue }: Props) {
  const saved = useReferencePhoto();
  const [taking, setTaking] = useState(!saved);

  if (saved && !taking) {
    return (
      <SavedPhoto
        header={header}
        photo={saved}
        onRetake={() => setTaking(true)}
        onContinue={onContinue}
      />
    );
  }
  const finish = () => {
    onSaved();
    setTaking(false);
  };
  return <NewPhoto header={header} onSaved={finish} />;
}

function NewPhoto({ header, onSaved }: Props) {
  // The checker loads while the guide is being read.
  const { host, check } = usePhotoChecker();
  const [candidate, setCandidate] = useState<PreparedPicture>();
  useEffect(() => candidate && (() => discardCopy(candidate.uri)), [candidate]);

  return (
    <>
      {host}
      {candidate ? (
        <PhotoReview
          header={header}
          candidate={candidate}
          check={check}
          onRetake={() => setCandidate(undefined)}
          onSaved={onSaved}
        />
      ) : (
        <PhotoGuide header={header} onPhoto={setCandidate} />
      )}
    </>
  );
}
