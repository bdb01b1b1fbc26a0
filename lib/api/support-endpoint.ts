import { generatedApi, type SupportRequestForm } from './generated/endpoints';

// A screenshot needs longer than the usual timeout on a slow connection.
const UPLOAD_TIMEOUT_MS = 120_000;

function createFormData(form: SupportRequestForm): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) {
    if (value) {
      formData.append(name, value);
    }
  }
  return formData;
}

/** The generator sends every body as JSON, and this operation takes a multipart form. */
export const { useCreateSupportRequestMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    createSupportRequest: {
      query: ({ supportRequestForm }) => ({
        url: '/v1/support-requests',
        method: 'POST',
        body: createFormData(supportRequestForm),
        ...(supportRequestForm.screenshot && { timeout: UPLOAD_TIMEOUT_MS }),
      }),
    },
  },
});
