import IconButton from './IconButton';

/** The `action` of a Section that adds to it. */
export default function SectionAdd(props) {
  return <IconButton icon="add-circle" size={32} {...props} />;
}
