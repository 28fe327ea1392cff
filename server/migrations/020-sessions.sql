-- The same results with less work per call. JSON keys are spelled as the API spells them.

drop function enter_session, enter_org;

-- Drops the rest of the transaction to the restricted role, inside one organisation.
create function enter_org(org uuid) returns json language plpgsql as $$
declare
	setting text;
	description json := (
		select json_build_object(
			'id', id, 'name', name, 'timeZone', time_zone, 'currency', currency,
			'ratePerKm', rate_per_km::text, 'enabledModules', enabled_modules)
		from orgs where id = org);
begin
	-- Unlike PERFORM, an assignment starts no query.
	setting := set_config('purser.org', org::text, true);
	setting := set_config('role', restricted_role(), true);
	return description;
end $$;

-- Who is calling, and entry to their organisation, in one round trip. No row: signed out.
create function enter_session(session uuid, now timestamptz)
returns table (account json, actor json, org json) language plpgsql as $$
declare
	member_org uuid;
begin
	select
		json_build_object('id', a.id, 'identifier', a.identifier),
		case when m.id is not null then
			json_build_object('id', m.id, 'name', m.name, 'roles', m.roles, 'departmentId', m.department_id)
		end,
		m.org_id
	into account, actor, member_org
	from sessions s
	join accounts a on a.id = s.account_id
	left join members m on m.auth_subject = a.id and m.active
	where s.id = session and s.expires_at > now;
	if not found then return; end if;
	if member_org is not null then org := enter_org(member_org); end if;
	return next;
end $$;
