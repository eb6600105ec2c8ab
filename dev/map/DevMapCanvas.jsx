import { useWords } from '../../src/hooks/useWords.js';
import MapboxCanvas from '../../src/map/MapboxCanvas';
import SampleCanvas from './SampleCanvas';

const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

const SAMPLE_NOTICE = { en: 'Sample imagery', ar: 'صور تجريبية', ur: 'نمونے کی تصاویر' };

/** Real satellite imagery when there is a token, and drawn groves when there is none. */
export default function DevMapCanvas(props) {
  const { language } = useWords();

  if (MAPBOX_TOKEN) return <MapboxCanvas accessToken={MAPBOX_TOKEN} {...props} />;
  return <SampleCanvas notice={SAMPLE_NOTICE[language]} {...props} />;
}
