import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, FieldError, Footer, type Action} from '../../shared';

/** The rejected field may have scrolled out of view, so the footer also says that saving failed. */
export function EditorFooter(action: Action): ReactNode {
  const {t} = useTranslation();
  const {errors} = useFormState();
  return (
    <Footer>
      {Object.keys(errors).length > 0 && (
        <FieldError
          message={errors.root?.message ?? t('validation.checkFields')}
        />
      )}
      <Button {...action} />
    </Footer>
  );
}
