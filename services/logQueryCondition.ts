import type { LogCursor, LogQuery, LogSearchTerm } from "@/lib/logTypes";
import type { SqlValue } from "@/services/sqlDatabase";

export type SqlCondition = { sql: string; parameters: SqlValue[] };

/** Builds the WHERE condition for a query's cursor, species and search terms. */
export function buildQueryCondition({ cursor, speciesId, searchTerms = [] }: LogQuery): SqlCondition {
  const conditions = searchTerms.map(buildSearchCondition);
  if (cursor) conditions.push(buildCursorCondition(cursor));
  if (speciesId !== undefined) conditions.push({ sql: "species_id = ?", parameters: [speciesId] });
  if (conditions.length === 0) return { sql: "true", parameters: [] };
  return {
    sql: conditions.map((condition) => condition.sql).join(" AND "),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

function buildCursorCondition({ foundOn, createdAt, id }: LogCursor): SqlCondition {
  return { sql: "(found_on, created_at, id) < (?, ?, ?)", parameters: [foundOn, createdAt, id] };
}

/** Unlike LIKE, `instr` has no wildcard characters. */
function buildSearchCondition({ text, speciesIds }: LogSearchTerm): SqlCondition {
  const placeholders = speciesIds.map(() => "?").join(", ");
  return { sql: `(species_id IN (${placeholders}) OR instr(search_text, ?) > 0)`, parameters: [...speciesIds, text] };
}
