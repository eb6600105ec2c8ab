import { useWords } from '../../src/hooks/useWords.js';
import LateCanvas from '../../src/map/LateCanvas';
import MapboxCanvas from '../../src/map/MapboxCanvas';

const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

const SAMPLE_NOTICE = { en: 'Sample imagery', ar: 'صور تجريبية', ur: 'آزمائشی تصاویر' };

const loadSamplePage = () => import('./SamplePage');

/** Real satellite imagery when there is a token, and drawn groves when there is none. */
export default function DevMapCanvas(props) {
  const { language } = useWords();

  if (MAPBOX_TOKEN) return <MapboxCanvas accessToken={MAPBOX_TOKEN} {...props} />;
  return <LateCanvas load={loadSamplePage} notice={SAMPLE_NOTICE[language]} {...props} />;
}
