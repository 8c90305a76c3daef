import type { TestProject } from 'vitest/node'
import { createPostgresTemplate } from './postgres'

/** Migrates once; each test file then gets a copy. */
export default async function setup(project: TestProject) {
  const { name, drop } = await createPostgresTemplate()
  project.provide('template', { name })
  return drop
}
