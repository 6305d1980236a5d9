import { useShowError } from './useShowError';

/** An `onError` that shows a duplicate name at the form's `name` field, and the rest as usual. */
export function useNameErrorHandler(form) {
  const showError = useShowError();
  return (error) => {
    const isDuplicate = error.code === 'validation.alreadyExists';
    if (isDuplicate) form.setError('name', { message: 'alreadyExists' });
    else showError(error);
  };
}
