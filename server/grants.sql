-- What the restricted role may do. Runs after the migrations at every start.
do $$
declare
	tenant text := restricted_role();
	target text;
begin
	if not exists (select from pg_roles where rolname = tenant) then
		execute format('create role %I nologin', tenant);
	end if;
	execute format('grant %I to current_user', tenant);
	execute format('revoke connect on database %I from public', current_database());
	execute format('grant usage on schema public to %I', tenant);

	-- Only isolated tables are granted, so one that forgets isolate() can't be reached at all.
	for target in
		select oid::regclass from pg_class
		where relnamespace = 'public'::regnamespace
			and (relforcerowsecurity or 'security_invoker=true' = any (reloptions))
			and not has_table_privilege(tenant, oid, 'select')
	loop
		execute format('grant select, insert, update, delete on %s to %I', target, tenant);
	end loop;

	for target in
		select oid::regprocedure from pg_proc where pronamespace = 'public'::regnamespace and prosecdef
	loop
		execute format('revoke execute on function %s from public', target);
		execute format('grant execute on function %s to %I', target, tenant);
	end loop;
end $$;
