import LateCanvas from './LateCanvas';

const loadPage = () => import('./MapboxPage');

export default function MapboxCanvas({ accessToken, ...props }) {
  return <LateCanvas load={loadPage} accessToken={accessToken} {...props} />;
}
