// The pages that the server renders for visitors.

export function jobPagePath(jobId: string): string {
  return `/j/${jobId}`;
}

export function posterPath(jobId: string): string {
  return `${jobPagePath(jobId)}/poster`;
}

export function companyPagePath(companyId: string): string {
  return `/c/${companyId}`;
}
