create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gist;

-- A local setting reads '' once its transaction has ended.
create function current_org() returns uuid language sql stable parallel safe
return nullif(current_setting('purser.org', true), '')::uuid;

-- Every organisation table calls this. The owner's policy lets migrations and backups see all rows.
create procedure isolate(target regclass, org_column name default 'org_id') language plpgsql as $$
begin
	execute format('alter table %s enable row level security, force row level security', target);
	execute format('create policy own_org on %s using (%I = (select current_org()))', target, org_column);
	execute format('create policy owner on %s to pg_database_owner using (true)', target);
end $$;

create function refuse_change() returns trigger language plpgsql as $$
begin
	raise exception '% is append-only', tg_table_name;
end $$;

create procedure append_only(target regclass) language plpgsql as $$
begin
	execute format(
		'create trigger append_only before update or delete on %s execute function refuse_change()', target);
end $$;

-- Text as search and sorting see it: no case, no accents, no Hebrew or Arabic vowel points.
-- ICU lowers every script, whichever locale the database was created with.
create function fold(value text) returns text language sql immutable strict parallel safe
-- ASCII needs no normalization, which is most of the cost.
return case when octet_length(value) = length(value) then lower(value collate "C") collate "default"
else translate(
	lower(unaccent('unaccent'::regdictionary, normalize(
		regexp_replace(normalize(value, nfkd), '[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]', '', 'g'),
		nfc)) collate "und-x-icu"),
	'ς', 'σ') collate "default"
end;

-- A LIKE pattern for each word of a search, longest first, with the searcher's wildcards escaped.
create function search_patterns(words text) returns text[] language plpgsql immutable strict parallel safe as $$
begin
	return array(
		select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
		from regexp_split_to_table(fold(words), '\s+') word
		order by length(word) desc);
end $$;

-- An instant inside JSON, spelled as the API spells all others.
create function iso(instant timestamptz) returns text language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- One sequence per organisation and prefix. A counter row would make every submit wait in line.
create schema numbering;

create function next_number(prefix text) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	series text := format('numbering.%I', current_org() || ' ' || prefix);
	digits text;
begin
	if to_regclass(series) is null then
		perform pg_advisory_xact_lock(hashtext(series));
		execute 'create sequence if not exists ' || series;
	end if;
	digits := nextval(series);
	return prefix || '-' || lpad(digits, greatest(4, length(digits)), '0');
end $$;

-- The restricted role may add jobs, but not read the queue. A payload's recipient becomes the job's
-- flag, because the queue's public view has flags and no payloads.
create function enqueue_jobs(task text, payloads json[], priority int) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if cardinality(payloads) = 0 then return; end if;
	perform graphile_worker.add_jobs(array(
		select (task, payload, null, null, null, null, priority, flags)::graphile_worker.job_spec
		from unnest(payloads) payload, array_remove(array[payload ->> 'to'], null) flags));
end $$;

create table budgets (
	key text primary key,
	used int not null,
	resets_at timestamptz not null
);

-- The row stays locked until commit, so parallel guesses are counted one after another.
create function spend_budget(budget_key text, cost int, now timestamptz, window_minutes int)
returns budgets language sql security definer set search_path = public, pg_temp as $$
	insert into budgets as b values (budget_key, cost, now + make_interval(mins => window_minutes))
	on conflict (key) do update set
		used = case when b.resets_at <= now then 0 else b.used end + cost,
		resets_at = case when b.resets_at <= now then excluded.resets_at else b.resets_at end
	returning b
$$;
