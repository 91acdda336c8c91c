-- In observations_by_day, a list of one season passes over the other seasons' records, up to ten
-- months of them for a page. Each predicate equals that of a season in buildFilterCondition.
CREATE INDEX observations_in_winter ON observations (observed_on, id)
  WHERE is_public AND observed_month % 100 IN (12, 1, 2);
CREATE INDEX observations_in_summer ON observations (observed_on, id)
  WHERE is_public AND observed_month % 100 IN (3, 4, 5);
CREATE INDEX observations_in_monsoon ON observations (observed_on, id)
  WHERE is_public AND observed_month % 100 IN (6, 7, 8, 9);
CREATE INDEX observations_in_post_monsoon ON observations (observed_on, id)
  WHERE is_public AND observed_month % 100 IN (10, 11);

-- Without these, the planner assumes that a month holds 0.5% of the records.
CREATE STATISTICS observations_month_of_year ON (observed_month % 100) FROM observations;
ANALYZE observations;
