export const HEALTH_LOOKS = {
  healthy: { icon: 'heart', tone: 'good' },
  watch: { icon: 'eye', tone: 'warning' },
  sick: { icon: 'medkit', tone: 'bad' },
  dead: { icon: 'close-circle', tone: 'neutral' },
};
