import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useActor } from '@/features/auth/hooks/useMember';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import type { Product } from '../repositories/productRepository';
import type { PriceScope } from '../services/changePrices';
import { DuplicateCodeError } from '../services/duplicateCodes';
import {
  buildProductInput,
  type ProductFields,
  type ProductInput,
  productSchema,
  saveProductEdit,
} from '../services/productForm';
import { createProduct } from '../services/saveProduct';
import { useActivePrices } from './usePrices';

export type ProductForm = UseFormReturn<ProductInput, unknown, ProductFields>;

interface ProductFormState {
  form: ProductForm;
  /** The scope of the price that the form opened with, and that it changes. */
  priceScope: PriceScope;
  duplicateError: DuplicateCodeError | undefined;
  clearDuplicateError: () => void;
  submitForm: () => void;
  closeScreen: () => void;
}

export function useProductForm(product: Product | undefined): ProductFormState {
  const actor = useActor();
  const [priceScope] = useState(useActivePrices(product?.id)[0]?.scope ?? 'store');
  const [defaultValues] = useState(() => buildProductInput(product));
  const form = useForm({ resolver: zodResolver(productSchema), defaultValues });
  const { isDirty, dirtyFields } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);
  const save = useAction(
    (context, fields: ProductFields) => {
      if (!product) return void createProduct(context, actor, fields);
      saveProductEdit(context, actor, {
        productId: product.id,
        fields,
        editedNames: Object.keys(dirtyFields),
        priceScope,
      });
    },
    { onSuccess: closeScreen }
  );
  const duplicateError = save.error instanceof DuplicateCodeError ? save.error : undefined;

  useEffect(() => {
    if (duplicateError) form.setFocus(duplicateError.field);
  }, [duplicateError, form]);

  return {
    form,
    priceScope,
    duplicateError,
    clearDuplicateError: save.clearError,
    submitForm: () => void form.handleSubmit(save.run)(),
    closeScreen,
  };
}
