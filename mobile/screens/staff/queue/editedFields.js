export { editedFields } from '../../../components/forms/useEdits';
